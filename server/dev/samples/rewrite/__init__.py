from dev.samples.types import ReplyBuilders

REPLY_BUILDERS: ReplyBuilders = {}
