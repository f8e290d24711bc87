export const DIFFICULT_LABELS = [
  'A',
  'W'.repeat(24),
  '👨‍👩‍👧‍👦🏳️‍🌈👍🏽🇯🇵',
  '🍕'.repeat(24),
  '今日の晩ご飯は近所のお寿司屋さんで食べましょう',
  'فطور متأخر مع الأصدقاء',
];
