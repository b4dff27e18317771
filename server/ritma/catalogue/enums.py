from enum import StrEnum


class Discipline(StrEnum):
    HIIT = "hiit"
    YOGA = "yoga"
    PILATES = "pilates"
    BARRE = "barre"
    CYCLING = "cycling"
    STRENGTH = "strength"
    FUNCTIONAL = "functional"
    DANCE = "dance"
    STRETCHING = "stretching"


class Level(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class Place(StrEnum):
    HOME = "home"
    GYM = "gym"


class Equipment(StrEnum):
    MAT = "mat"
    DUMBBELLS = "dumbbells"
    BAND = "band"
    KETTLEBELL = "kettlebell"
    BALL = "ball"
    RING = "ring"
    BARRE = "barre"
    BIKE = "bike"
    BENCH = "bench"
    BARBELL = "barbell"
    CABLES = "cables"
    MACHINES = "machines"
