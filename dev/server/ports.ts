export const API_PORT = Number(process.env.DEV_API_PORT ?? 4000);
export const PHONE_METRO_PORT = Number(process.env.DEV_PHONE_PORT ?? 8081);
export const PREVIEW_PORT = Number(process.env.DEV_PREVIEW_PORT ?? 8090);
