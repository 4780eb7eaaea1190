import { fireEvent, screen, within } from "@testing-library/react-native";

import { DIAGRAM_SIZE } from "@/components/western/diagramGeometry";

import { renderChart } from "./charts";
import { advanceTime } from "./renderApp";
import { ARIES_BIRTH } from "./westernBirths";

/** Opens the Western chart in `mode`, for a profile named "Minh". */
export async function renderWesternChart(mode, birth = ARIES_BIRTH) {
  return renderChart(`western&mode=${mode}`, birth);
}

/** `xFraction` and `yFraction` are in 0..1 from the top left corner. `releaseChanges` overrides the release event. */
export async function touchDiagram(label, xFraction, yFraction, releaseChanges) {
  const diagram = screen.getByLabelText(label);
  const { width } = diagram.props.style;
  const nativeEvent = { locationX: xFraction * width, locationY: yFraction * width, pageX: 0, pageY: 0 };
  fireEvent(diagram, "responderGrant", { nativeEvent });
  fireEvent(diagram, "responderRelease", { nativeEvent: { ...nativeEvent, ...releaseChanges } });
  await advanceTime();
}

/** `markerKey` is `<ring>:<planet>`, such as "inner:sun". */
export async function touchPlanet(markerKey, releaseChanges) {
  const { cx, cy } = screen.getByTestId(`marker:${markerKey}`).props;
  await touchDiagram(/^(Vòng bản đồ sao|Bản đồ sao hai vòng)/, cx / DIAGRAM_SIZE, cy / DIAGRAM_SIZE, releaseChanges);
}

export function getSelectedPlanet() {
  return within(screen.getByTestId("selected-planet"));
}

export function readHighlightedPairs() {
  return within(screen.getByTestId("highlighted-aspects"))
    .queryAllByTestId(/^aspect:/)
    .map((line) => line.props.testID.split(":")[1])
    .sort();
}
