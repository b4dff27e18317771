- display_name: Sofía Navarro
  portrait: coach-01
  disciplines: [hiit, pilates, dance]
  years_teaching: 8
  bio: Sofía counts you in, cheers you on and always finds one more reason to smile in the last round.
- display_name: Maya Johnson
  portrait: coach-02
  disciplines: [dance, strength, cycling]
  years_teaching: 9
  bio: A choreographer who builds every class around the music, so the effort sneaks up on you.
- display_name: Jess Carter
  portrait: coach-03
  disciplines: [strength, barre]
  years_teaching: 12
  bio: A lifting coach who makes the weights room feel like yours, one well-explained rep at a time.
- display_name: Leila Rahman
  portrait: coach-04
  disciplines: [functional, hiit, strength]
  years_teaching: 7
  bio: Leila trains you for real life, with simple moves, steady progress and no fuss.
- display_name: Zara Mensah
  portrait: coach-05
  disciplines: [hiit, cycling, functional]
  years_teaching: 6
  bio: A former sprinter who loves a short, sharp effort and takes recovery just as seriously.
- display_name: Helen Brandt
  portrait: coach-06
  disciplines: [strength, stretching]
  years_teaching: 27
  bio: Helen has helped women of every age get stronger, with patience and a very dry sense of humour.
- display_name: Mei Tanaka
  portrait: coach-07
  disciplines: [barre, pilates]
  years_teaching: 10
  bio: Ballet-trained and precise, Mei finds the tiny adjustment that changes the whole exercise.
- display_name: Priya Nair
  portrait: coach-08
  disciplines: [yoga, strength]
  years_teaching: 14
  bio: Priya pairs breath with strength and leaves room for however you feel today.
- display_name: Freya Lindqvist
  portrait: coach-09
  disciplines: [cycling, strength]
  years_teaching: 8
  bio: A road cyclist who describes every climb so well that you can almost see the view.
- display_name: Amara Okafor
  portrait: coach-10
  disciplines: [pilates, barre, stretching]
  years_teaching: 11
  bio: A former dancer who teaches with calm, clear cues and an easier option for every move.
- display_name: Camila Duarte
  portrait: coach-11
  disciplines: [stretching, yoga, dance]
  years_teaching: 9
  bio: Camila’s unhurried classes are the place to loosen up, breathe out and enjoy moving.
- display_name: Grace Adeyemi
  portrait: coach-12
  disciplines: [functional, yoga]
  years_teaching: 24
  bio: Grace coaches balance, mobility and confidence, and believes it is never too late to begin.
