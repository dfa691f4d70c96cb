export const registerDatabaseForDevToolsAsync = async () => {};
export const unregisterDatabaseForDevToolsAsync = async () => {};
