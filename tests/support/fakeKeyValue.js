// The limits of AsyncStorage on Android.
const MAX_VALUE_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;

/** Creates an AsyncStorage in memory that fails past the real size limits. */
export function createFakeKeyValue() {
	const values = new Map();
	const getEntryBytes = (key) => (values.has(key) ? key.length + values.get(key).length : 0);
	let totalBytes = 0;

	return {
		getItem: async (key) => values.get(key) ?? null,
		getAllKeys: async () => [...values.keys()],
		multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
		async setItem(key, value) {
			const nextTotalBytes = totalBytes - getEntryBytes(key) + key.length + value.length;
			if (value.length > MAX_VALUE_BYTES || nextTotalBytes > MAX_TOTAL_BYTES)
				throw new Error("database or disk is full");
			values.set(key, value);
			totalBytes = nextTotalBytes;
		},
		async multiSet(entries) {
			for (const [key, value] of entries) await this.setItem(key, value);
		},
		async multiRemove(keys) {
			for (const key of keys) {
				totalBytes -= getEntryBytes(key);
				values.delete(key);
			}
		},
	};
}
