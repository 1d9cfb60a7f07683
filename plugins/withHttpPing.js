const { CodeGenerator, withMainApplication } = require("expo/config-plugins");

// A pong queues behind a download, so this must exceed the delay of a slow, busy connection.
const PING_INTERVAL_SECONDS = 20;

const CLIENT_FACTORY = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .pingInterval(${PING_INTERVAL_SECONDS}, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * Makes Android's HTTP client ping its connections. Without pings, every retry reuses an HTTP/2
 * connection that the network has dropped silently, and the app stays offline until it restarts.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withHttpPing(config) {
	return withMainApplication(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: CLIENT_FACTORY,
			anchor: /super\.onCreate\(\)/,
			offset: 1,
			tag: "http-ping",
			comment: "    //",
		}).contents;
		return modConfig;
	});
};
