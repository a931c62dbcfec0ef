import { render } from "@testing-library/react-native";

const Child = jest.fn(() => null);

function Parent() {
  return <Child />;
}

test("tests run with React Compiler, which skips a child whose props are unchanged", () => {
  const { rerender } = render(<Parent />);

  rerender(<Parent />);

  expect(Child).toHaveBeenCalledTimes(1);
});
