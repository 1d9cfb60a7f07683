import { useEffect, useRef } from "react";
import { useAppContext } from "../app/useAppContext";

/**
 * Captures speech through the recogniser where the phone has one for `recognitionLang`, and else
 * through the recorder. Nothing plays while the microphone is open, and unmounting closes it.
 *
 * @param {"en" | "de"} [recognitionLang]
 */
export function useMicrophone(recognitionLang) {
	const { services, stores } = useAppContext();
	const { useRecorder, recognizer } = services;
	const { setMicrophoneOpen } = stores.playback.getState();
	const recorder = useRecorder();
	const recognition = useRef(null);
	const isOpen = useRef(false);
	const isMounted = useRef(false);

	useEffect(() => {
		isMounted.current = true;
		return () => {
			isMounted.current = false;
			recognition.current?.discard();
			if (isOpen.current) setMicrophoneOpen(false);
		};
	}, [setMicrophoneOpen]);

	function setIsOpen(value) {
		isOpen.current = value;
		setMicrophoneOpen(value);
	}

	async function discardRecognition() {
		const session = recognition.current;
		recognition.current = null;
		await session?.discard();
	}

	async function startCapture({ onTranscript, onEnd }) {
		await discardRecognition();
		if (recognitionLang) {
			const onFailure = () => discardRecognition().then(recorder.start).catch(onEnd);
			const listeners = { onTranscript, onEnd, onFailure };
			recognition.current = await recognizer.start(recognitionLang, listeners);
		}
		if (!isMounted.current) await discardRecognition();
		else if (!recognition.current) await recorder.start();
	}

	return {
		/**
		 * @param {{onTranscript: (transcript: string) => void, onEnd: () => void}} listeners `onEnd`
		 *   reports that the capture ended by itself, as it does at an incoming call.
		 * @returns {Promise<boolean>} False when the microphone permission is denied.
		 */
		async open(listeners) {
			if (!(await recorder.requestPermission()) || !isMounted.current) return false;
			setIsOpen(true);
			try {
				await startCapture(listeners);
				return true;
			} catch (error) {
				setIsOpen(false);
				throw error;
			}
		},

		/** @returns {Promise<{uri: string | null, transcript?: string}>} */
		async close() {
			try {
				return (await recognition.current?.stop()) ?? { uri: await recorder.stop() };
			} finally {
				setIsOpen(false);
			}
		},
	};
}
