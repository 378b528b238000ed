import { ApiError, type ErrorCode } from "@/core/api/errors";

import openApi from "../../../server/openapi.json";
import { getErrorMessage } from "./errorMessage";

const GENERIC_MESSAGE = "Something went wrong on our side. Try again.";

it("words every server error code that no screen handles as a state of its own", () => {
  const codes = openApi.components.schemas.ErrorResponse.properties.code.enum as ErrorCode[];

  const genericCodes = codes.filter(
    (code) => getErrorMessage(new ApiError(400, code, "")) === GENERIC_MESSAGE,
  );

  expect(genericCodes).toEqual([
    "internal_error",
    "email_code_required",
    "rewrite_failed",
    "purchase_pending",
    "store_not_configured",
    "store_unavailable",
  ]);
});

it("formats an error's parameters", () => {
  const error = new ApiError(422, "text_too_long", "", { length: 50_001, limit: 50_000 });

  expect(getErrorMessage(error)).toBe("The text has 50,001 characters, and the limit is 50,000.");
});

it("hides the message of an unexpected error", () => {
  expect(getErrorMessage(new TypeError("undefined is not a function"))).toBe(GENERIC_MESSAGE);
});
