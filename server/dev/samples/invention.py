"""The disclosure that the samples answer, as an inventor would type it."""

SAMPLE_TITLE = "Foldable drone arm"
SAMPLE_FIELD_OF_ART = "Unmanned aerial vehicles"
SAMPLE_DESCRIPTION = (
    "The arm folds against the body on a hinge. When it swings open, a spring pushes a sleeve "
    "over the joint so that it locks without tools. The sleeve has a tapered bore, so wear never "
    "loosens the joint."
)
