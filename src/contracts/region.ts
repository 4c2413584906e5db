/** Seoul. The app and the functions must name the same region. */
export const FUNCTIONS_REGION = "asia-northeast3";
