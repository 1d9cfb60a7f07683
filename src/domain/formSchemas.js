import Joi from "joi";
import { MAX_ANSWER_LENGTH, MAX_BLANK_LENGTH } from "./interview/answerFrame";

// Each message is a translation key.

// Text pasted from contacts or a chat often has these invisible marks, which the server refuses.
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const UNDECODABLE_CHARACTERS = /[\uFFFD\p{Cs}]/u;

/**
 * Builds a rule for text, counted in code points as the server counts it. Each match of
 * `spacePattern` becomes one space, which by default gives one line.
 */
function createTextRule({ minLength, maxLength, messageKey, spacePattern = /[\s\p{Cc}]+/gu }) {
	return Joi.string()
		.normalize("NFC")
		.replace(DIRECTION_MARKS, "")
		.replace(spacePattern, " ")
		.custom((text, { error }) => {
			const trimmed = text.trim();
			const length = [...trimmed].length;
			return length >= minLength && length <= maxLength ? trimmed : error("any.invalid");
		})
		.messages({ "*": messageKey });
}

const phraseTextRule = createTextRule({
	minLength: 1,
	maxLength: 200,
	messageKey: "validation.phrase",
});

export const emailSchema = Joi.object({
	email: Joi.string()
		// A Turkish keyboard gives İ or ı for i, and pasted text can have invisible characters.
		.replace(/[İı]|i\u0307/g, "i")
		.replace(/\p{Cf}/gu, "")
		.trim()
		.max(254)
		.email({ tlds: { allow: false }, allowUnicode: false })
		// Joi's `lowercase` follows the phone's locale, in which I can become ı.
		.custom((email) => email.toLowerCase())
		.messages({ "*": "validation.email" }),
});

export const signInCodeSchema = Joi.object({
	code: Joi.string()
		.replace(/\D/g, "")
		.pattern(/^\d{6}$/)
		.messages({ "*": "validation.code" }),
});

export const nameSchemas = {
	displayName: Joi.object({
		displayName: createTextRule({
			minLength: 0,
			maxLength: 60,
			messageKey: "validation.displayName",
		}).allow(""),
	}),
	certificateName: Joi.object({
		certificateName: createTextRule({
			minLength: 2,
			maxLength: 60,
			messageKey: "validation.certificateName",
		})
			.replace(INVISIBLE_CHARACTERS, "")
			.custom((name) => name.normalize("NFC"))
			.pattern(/\p{L}.*\p{L}/u)
			.pattern(UNDECODABLE_CHARACTERS, { invert: true }),
	}),
};

export const phraseSchema = Joi.object({ textTarget: phraseTextRule, explanation: phraseTextRule });

export const reportSchema = Joi.object({
	note: createTextRule({ minLength: 0, maxLength: 500, messageKey: "report.noteTooLong" }).allow(
		"",
	),
});

// The server would refuse undecodable characters, and with them the whole answer.
export const blankSchema = Joi.object({
	value: createTextRule({
		minLength: 0,
		maxLength: MAX_BLANK_LENGTH,
		messageKey: "interview.blank.tooLong",
		spacePattern: /[\s\p{Cc}\p{Cs}\uFFFD]+/gu,
	}).allow(""),
});

export const interviewAnswerSchema = Joi.object({
	answerText: createTextRule({
		minLength: 1,
		maxLength: MAX_ANSWER_LENGTH,
		messageKey: "interview.editor.invalidLength",
		spacePattern: /(?:(?!\n)[\s\p{Cc}\p{Cs}\uFFFD])+/gu,
	})
		.pattern(/\[[^[\]]+\]/, { invert: true })
		.message("interview.editor.openBlank"),
});
