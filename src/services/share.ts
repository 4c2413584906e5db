import { Share } from "react-native";

export const share = (text: string) => Share.share({ message: text });
