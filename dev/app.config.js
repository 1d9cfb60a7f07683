const appConfig = require("../app.config");

// Icons, locales and plugins only matter to a native build, and their paths start at the root.
const { icon, locales, plugins, android, ...sharedConfig } = appConfig;

module.exports = { ...sharedConfig, platforms: [...appConfig.platforms, "web"] };
