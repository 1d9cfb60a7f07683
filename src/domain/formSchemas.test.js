import { emailSchema, nameSchemas, signInCodeSchema } from "./formSchemas";

const validateName = (certificateName) => nameSchemas.certificateName.validate({ certificateName });

it.each([
	["60 characters outside the basic plane", "𠮷".repeat(60)],
	["60 decomposed letters", "s\u0327".repeat(60)],
	["2 characters", "Li"],
])("accepts a certificate name of %s", (_, name) => {
	expect(validateName(name).error).toBeUndefined();
});

it.each(["", "   ", " A ", "s\u0327", "a".repeat(61)])(
	"rejects the certificate name %j",
	(name) => {
		expect(validateName(name).error.message).toBe("validation.certificateName");
	},
);

it("turns line breaks and runs of spaces into one space", () => {
	expect(validateName(" Ayşe \n\t Öz ").value.certificateName).toBe("Ayşe Öz");
});

it("removes the direction marks of a pasted name", () => {
	expect(validateName("\u202AAyşe Öz\u202C").value.certificateName).toBe("Ayşe Öz");
});

it.each(["123 456", "123456.", "\u200B123456"])("accepts the pasted code %j", (code) => {
	expect(signInCodeSchema.validate({ code })).toEqual({ value: { code: "123456" } });
});

it.each(["DENİZ@example.com", "denız@example.com", " Deniz@Example.com\u200B"])(
	"reads the address %j as deniz@example.com",
	(email) => {
		expect(emailSchema.validate({ email })).toEqual({ value: { email: "deniz@example.com" } });
	},
);
