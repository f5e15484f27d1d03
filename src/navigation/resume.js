// A phone has no reload.
export const resumeReading = () => undefined;
