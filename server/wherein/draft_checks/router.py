from fastapi import APIRouter

router = APIRouter(tags=["draft_checks"])
