import json

from dev.language_model import FakeLanguageModel
from wherein.integrations.language_model import Completion


class ScriptedModel(FakeLanguageModel):
    """Records requests, and passes each sample reply through the function for its schema name.

    A function takes the reply and the request. It mutates the reply or returns a replacement.
    """

    def __init__(self, **transforms):
        super().__init__()
        self.transforms = transforms
        self.requests = []

    async def request_completion(self, request):
        self.requests.append(request)
        completion = await super().request_completion(request)
        if request.schema_name not in self.transforms:
            return completion
        reply = json.loads(completion.text)
        replacement = self.transforms[request.schema_name](reply, request)
        return Completion(json.dumps(reply if replacement is None else replacement))

    def list_requests(self, schema_name):
        return [request for request in self.requests if request.schema_name == schema_name]


def is_retry(request):
    return len(request.messages) > 2


def read_request_data(request):
    return json.loads(request.messages[1].text)
