import { PICTURES } from "./pictures";

export const GOAL_PICTURES = {
	interview: PICTURES.handshake,
	joining: PICTURES.luggage,
	general: PICTURES.placement,
};
