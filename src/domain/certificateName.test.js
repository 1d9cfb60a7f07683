import vectors from "../../server/testdata/vectors/certificateName.json";
import { nameSchemas } from "./formSchemas";

it.each(vectors)("the rule of a certificate name $name", ({ input, expected }) => {
	const { value, error } = nameSchemas.certificateName.validate({ certificateName: input });
	expect(error ? null : value.certificateName).toBe(expected);
});
