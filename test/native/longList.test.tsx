import { expect, jest, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { LongList } from "../../components/ui/LongList";

jest.mock("@shopify/flash-list", () => ({
  FlashList: ({ data, renderItem }) => [...data, undefined].map((item) => renderItem({ item })),
}));

test("a row asked for past the end of a shrunken list is left out", () => {
  render(
    <LongList items={[{ id: "kept" }]} keyOf={({ id }) => id} renderRow={({ id }) => <Text key={id}>{id}</Text>} />,
  );
  expect(screen.getAllByText(/./)).toHaveLength(1);
});
