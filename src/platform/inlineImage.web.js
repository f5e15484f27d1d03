export const inlineImage = async (uri) => uri;
