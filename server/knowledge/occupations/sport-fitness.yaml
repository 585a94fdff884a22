# Sport, coaching and fitness.
- id: athlete
  name: Athlete
  plural: athletes
  near: [sports-coach]
  titles: [athlete, professional athlete, footballer, football player, soccer player, basketball player, cricketer, rugby player, tennis player, baseball player, hockey player, golfer, cyclist, swimmer, boxer, olympian, paralympian, triathlete, racing driver, esports player]
  at:
    - { industries: [sports-teams], titles: [player, captain, goalkeeper, midfielder, quarterback] }
  duty: train and compete at a high level
  terms: [elite sport, championship, olympics, training camp, personal best]

- id: sports-coach
  name: Sports coach
  plural: sports coaches
  near: [athlete, personal-trainer]
  titles: [sports coach, head coach, assistant coach, football coach, soccer coach, basketball coach, tennis coach, swim coach, swimming coach, cricket coach, rugby coach, running coach, athletics coach, baseball coach, volleyball coach, hockey coach, gymnastics coach, boxing coach, golf coach, golf professional, golf pro, pga professional, football manager, swimming teacher, martial arts instructor]
  at:
    - { industries: [sport, schools, universities], titles: [coach] }
    - { industries: [sports-teams], titles: [first team manager, coaching, offensive coordinator, defensive coordinator] }
  duty: train athletes and pick their tactics
  terms: [player development, match tactics, coaching licence, youth sport, training session]
  buys: [training equipment, video analysis]

- id: sporting-director
  name: Sporting director
  plural: sporting directors
  near: [sports-coach, venue-manager]
  titles: [sporting director, athletic director, director of athletics, director of football, director of rugby, director of cricket, director of sport, head of sport, academy director, sports administrator, sports development officer, league commissioner]
  areas: [football operations, basketball operations, baseball operations, athletics, sports development]
  at:
    - { industries: [sports-teams], titles: [general manager, gm, technical director, academy manager, team manager, club secretary, team principal] }
  duty: run sports programmes and hire their coaches
  leads: own the sporting budget and its signings
  terms: [player transfer, salary cap, ncaa, youth academy, squad planning]
  buys: [sports equipment, team kit, performance analytics, team travel]

- id: sports-scout
  name: Sports scout
  plural: sports scouts
  near: [sporting-director, sports-scientist]
  titles: [sports scout, football scout, baseball scout, chief scout, talent scout]
  areas: [player recruitment, player personnel]
  at:
    - { industries: [sports-teams], titles: [scout, scouting, head of recruitment] }
  duty: find and assess players
  terms: [scouting report, talent identification, wyscout, draft prospect, transfer target]

- id: sports-scientist
  name: Sports scientist
  plural: sports scientists
  near: [sports-coach, physiotherapist]
  titles: [sports scientist, exercise physiologist, strength and conditioning coach, s&c coach, biomechanist, kinesiologist, exercise scientist]
  areas: [sports science, strength and conditioning, human performance, sports performance]
  at:
    - { industries: [sports-teams], titles: [performance, performance analyst, video analyst, high performance, performance director] }
  duty: measure and improve athletes' performance
  leads: run performance teams and choose their tools
  terms: [load monitoring, vo2 max, gps tracking, periodisation, biomechanics]
  buys: [athlete monitoring, wearables, recovery equipment, sports nutrition]

- id: athletic-trainer
  name: Athletic trainer
  plural: athletic trainers
  near: [physiotherapist, sports-scientist]
  titles: [athletic trainer, sports therapist, athletic therapist, sports rehabilitator, biokineticist]
  areas: [athletic training]
  duty: prevent and treat athletes' injuries
  terms: [taping, injury prevention, return to play, pitchside care, concussion protocol]

- id: referee
  name: Referee
  plural: referees
  near: [sports-coach]
  titles: [referee, umpire, match official, sports official]
  areas: [officiating, refereeing]
  duty: enforce the rules of a game
  terms: [laws of the game, video review, match report, foul, fair play]

- id: personal-trainer
  name: Personal trainer
  plural: personal trainers
  near: [yoga-teacher, sports-coach]
  titles: [personal trainer, fitness instructor, fitness trainer, fitness coach, gym instructor, group fitness instructor, crossfit coach, spin instructor, health coach, wellness coach, fitness professional]
  at:
    - { industries: [fitness], titles: [trainer, coach, instructor, pt] }
  industries: [fitness]
  duty: coach people to get fitter and stronger
  terms: [workout plan, weight loss, strength training, hiit, fitness class]

- id: yoga-teacher
  name: Yoga teacher
  plural: yoga teachers
  near: [personal-trainer]
  titles: [yoga teacher, yoga instructor, pilates instructor, pilates teacher, meditation teacher, mindfulness teacher, barre instructor, yoga therapist, breathwork facilitator]
  duty: teach yoga, Pilates or meditation
  terms: [vinyasa, reformer, mindfulness, yoga retreat, breathwork]

- id: gym-manager
  name: Gym manager
  plural: gym managers
  near: [personal-trainer, venue-manager]
  titles: [gym manager, gym owner, fitness manager, fitness director, leisure centre manager, health club manager, recreation manager, aquatics director, yoga studio owner, country club manager, golf club manager, director of golf]
  areas: [parks and recreation, leisure services, aquatics]
  at:
    - { industries: [fitness, golf], titles: [general manager, club manager, studio manager, owner, studio owner, manager, centre manager] }
  duty: run clubs and keep their members coming
  leads: own a club's budget and choose its equipment
  terms: [member retention, class timetable, gym membership, membership sales, leisure centre]
  buys: [gym equipment, membership software, class booking software]

- id: outdoor-instructor
  name: Outdoor instructor
  plural: outdoor instructors
  near: [tour-guide, sports-coach]
  titles: [outdoor instructor, ski instructor, snowboard instructor, mountain guide, climbing instructor, dive instructor, scuba instructor, divemaster, surf instructor, sailing instructor, raft guide, expedition leader, lifeguard]
  areas: [outdoor education]
  duty: teach outdoor sports and keep people safe
  terms: [padi, mountaineering, wilderness first aid, kayaking, avalanche safety]

- id: greenkeeper
  name: Greenkeeper
  plural: greenkeepers
  near: [gardener]
  titles: [greenkeeper, greenskeeper, head greenkeeper, golf course superintendent, groundsman, head groundsman, turf manager, sports turf manager]
  at:
    - { industries: [golf], titles: [superintendent, course manager, assistant superintendent] }
  duty: keep courses and pitches fit for play
  terms: [turf, putting green, aeration, pitch maintenance, mowing]
  buys: [turf equipment, irrigation, grass seed, fertiliser]
