export function attachBlog() {}
