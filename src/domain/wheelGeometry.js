// Distances from the wheel's center, as fractions of its outer radius.
export const HUB_RADIUS = 0.17;
export const LABEL_OUTER_RADIUS = 0.825;
export const POINTER_TIP_RADIUS = 0.865;
export const FACE_RADIUS = 0.92;
export const PEG_RADIUS = 0.96;
