/** Returns `apiUrl`, or throws unless it is an HTTPS address. */
exports.validateApiUrl = function validateApiUrl(apiUrl) {
  if (!/^https:\/\/\S+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the https:// address of the market server, got ${JSON.stringify(apiUrl)}`,
    );
  }
  return apiUrl;
};
