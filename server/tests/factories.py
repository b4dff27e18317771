from datetime import UTC, datetime
from functools import cached_property
from uuid import uuid4

from ritma.catalogue.models import ClassModel, CoachModel, ProgramModel, ProgramSessionModel

PUBLISHED = {"status": "published", "published_at": datetime(2026, 1, 1, tzinfo=UTC)}
ANSWERS = {
    "goal": "getStronger",
    "level": "intermediate",
    "disciplines": ["yoga"],
    "place": "home",
    "trainingDays": [1, 3, 5],
    "preferredTime": "18:30",
}


class ContentFactory:
    def __init__(self, database):
        self.database = database

    def save_row(self, row):
        self.database.add(row)
        self.database.commit()
        return row

    @cached_property
    def default_coach(self):
        return self.create_coach()

    def create_coach(self, **overrides):
        defaults = {
            "display_name": "Amara Okafor",
            "disciplines": ["yoga"],
            "bio": "Teaches yoga.",
            "years_teaching": 5,
            "image_key": "portrait",
        }
        return self.save_row(CoachModel(**PUBLISHED | defaults | overrides))

    def create_class(self, **overrides):
        defaults = {
            "title": "Morning Flow",
            "description": "A steady flow.",
            "discipline_id": "yoga",
            "coach_id": self.default_coach.id,
            "duration_min": 30,
            "intensity": 2,
            "level": "intermediate",
            "place": "home",
            "image_key": "cover",
            "video_key": "video",
            "size_mb": 100,
        }
        return self.save_row(ClassModel(**PUBLISHED | defaults | overrides))

    def create_classes(self, count, **overrides):
        return [self.create_class(**overrides) for _ in range(count)]

    def create_program(self, class_ids_by_week, **overrides):
        defaults = {
            "title": "Yoga Basics",
            "description": "Two weeks of yoga.",
            "discipline_id": "yoga",
            "level": "beginner",
            "place": "home",
            "image_key": "cover",
            "sessions": [
                ProgramSessionModel(week=week, order=order, class_id=class_id)
                for week, class_ids in enumerate(class_ids_by_week, start=1)
                for order, class_id in enumerate(class_ids, start=1)
            ],
        }
        return self.save_row(ProgramModel(**PUBLISHED | defaults | overrides))


def request_plan(account, start_date="2027-01-11", plan_id=None, **answers):
    account.patch("/profile", json=ANSWERS | answers)
    return account.post("/plans", json={"id": plan_id or str(uuid4()), "startDate": start_date})


def build_workout_log(class_id, **overrides):
    return {
        "id": str(uuid4()),
        "classId": class_id,
        "date": "2027-01-11",
        "completedAt": "2027-01-11T19:00:00Z",
        "secondsWatched": 1700,
    } | overrides


def build_shopping_item(item_id, **overrides):
    """Return a manual item, unless `overrides` has a `mealPlanId`."""
    return {
        "id": item_id,
        "mealPlanId": None,
        "weekStart": None,
        "recipeIds": [],
        "ingredientId": None,
        "name": item_id,
        "pluralName": None,
        "qty": None,
        "unit": None,
        "aisle": "other",
    } | overrides


def build_shopping_write(**fields):
    return {"operationId": str(uuid4())} | fields
