export { DisconnectedFigure } from "./DisconnectedFigure";
export { Figure, FigureLabel } from "./Figure";
export { FoldingArmFigure } from "./FoldingArmFigure";
export { MagnifierFigure } from "./MagnifierFigure";
export { StackedSheetsFigure } from "./StackedSheetsFigure";
