# Sport, coaching and fitness.
- id: athlete
  name: Athlete
  plural: athletes
  near: [sports-coach]
  titles: [athlete, professional athlete, footballer, football player, soccer player, basketball player, cricketer, rugby player, tennis player, baseball player, hockey player, golfer, cyclist, swimmer, boxer, olympian, paralympian, triathlete, racing driver, esports player, futbolista, deportista, atleta, profisportler, nfl player, nba player]
  at:
    - { industries: [sports-teams], titles: [player, captain, goalkeeper, midfielder, quarterback] }
  duty: train and compete at a high level
  terms: [elite sport, championship, olympics, training camp, national team, world championship, medallist, pro contract, ironman, world cup, division 1, international caps, team gb, world record, professional sport, race results, elite marathon, podium finish]

- id: sports-coach
  name: Sports coach
  plural: sports coaches
  near: [athlete, personal-trainer]
  titles: [sports coach, head coach, assistant coach, football coach, soccer coach, basketball coach, tennis coach, swim coach, swimming coach, cricket coach, rugby coach, running coach, athletics coach, baseball coach, volleyball coach, hockey coach, gymnastics coach, boxing coach, golf coach, golf professional, golf pro, pga professional, football manager, swimming teacher, martial arts instructor, entrenador, entraîneur, allenatore, treinador, cheftrainer, track coach, rowing coach, lacrosse coach, softball coach, wrestling coach, goalkeeper coach]
  at:
    - { industries: [sport, schools, universities], titles: [coach] }
    - { industries: [sports-teams], titles: [first team manager, coaching, offensive coordinator, defensive coordinator] }
  duty: train athletes and pick their tactics
  terms: [player development, match tactics, coaching licence, youth sport, uefa licence, game plan, academy coaching, set piece, grassroots sport, varsity, practice plan, golf lesson, tennis lesson, swimming lesson, game film, athlete development, team selection, team training drills]
  buys: [training equipment, video analysis]

- id: sporting-director
  name: Sporting director
  plural: sporting directors
  near: [sports-coach, venue-manager]
  titles: [sporting director, athletic director, director of athletics, director of football, director of rugby, director of cricket, director of sport, head of sport, academy director, sports administrator, sports development officer, league commissioner, sportdirektor, director deportivo, directeur sportif, direttore sportivo, athletic coordinator]
  areas: [football operations, basketball operations, baseball operations, athletics, sports development]
  at:
    - { industries: [sports-teams], titles: [general manager, gm, technical director, academy manager, team manager, club secretary, team principal] }
  industries: [sports-teams]
  duty: run sports programmes and hire their coaches
  leads: own the sporting budget and its signings
  terms: [player transfer, salary cap, ncaa, youth academy, squad planning, roster construction, transfer window, player contract, athletic department, title ix, financial fair play, player pathway, coach hiring, student athlete, front office sport, club licensing, sport governance, nil compliance]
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
  terms: [scouting report, talent identification, wyscout, draft prospect, transfer target, opposition analysis, player evaluation, draft board, video scouting, instat, amateur scouting, pro scouting, transfer market, player shortlist, scouting combine, academy trial, statsbomb, youth talent]

- id: sports-scientist
  name: Sports scientist
  plural: sports scientists
  near: [sports-coach, physiotherapist]
  titles: [sports scientist, exercise physiologist, strength and conditioning coach, s&c coach, biomechanist, kinesiologist, exercise scientist, preparador físico, préparateur physique, athletiktrainer]
  areas: [sports science, strength and conditioning, human performance, sports performance]
  at:
    - { industries: [sports-teams], titles: [performance, performance analyst, video analyst, high performance, performance director] }
  duty: measure and improve athletes' performance
  leads: run performance teams and choose their tools
  terms: [load monitoring, vo2 max, gps tracking, periodisation, biomechanics, force plate, cscs certified, lactate threshold, heart rate variability, plyometrics, speed and agility, olympic lifting, performance testing, training load, hudl, athletic performance, body composition, catapult gps]
  buys: [athlete monitoring, wearables, recovery equipment, sports nutrition]

- id: athletic-trainer
  name: Athletic trainer
  plural: athletic trainers
  near: [physiotherapist, sports-scientist]
  titles: [athletic trainer, sports therapist, athletic therapist, sports rehabilitator, biokineticist]
  areas: [athletic training]
  duty: prevent and treat athletes' injuries
  terms: [taping, injury prevention, return to play, pitchside care, concussion protocol, sideline coverage, strapping, ankle sprain, boc certified, injury evaluation, training room, sports rehab, heat illness, therapeutic modalities, game coverage, kinesio tape, sports massage, nata]
  buys: [sports tape, recovery equipment]

- id: referee
  name: Referee
  plural: referees
  near: [sports-coach]
  titles: [referee, umpire, match official, sports official, árbitro, arbitre, schiedsrichter, scheidsrechter]
  areas: [officiating, refereeing]
  duty: enforce the rules of a game
  terms: [laws of the game, video review, match report, fair play, red card, var review, umpiring, officiate, match control, line judge, rules interpretation, assistant referee, penalty call, referee assessment, fourth official, game officiating, foul call, offside rule]

- id: personal-trainer
  name: Personal trainer
  plural: personal trainers
  near: [yoga-teacher, sports-coach]
  titles: [personal trainer, fitness instructor, fitness trainer, fitness coach, gym instructor, group fitness instructor, crossfit coach, spin instructor, health coach, wellness coach, fitness professional, entrenador personal, entrenadora personal, coach sportif, fitnesstrainer]
  at:
    - { industries: [fitness], titles: [trainer, coach, instructor, pt] }
  industries: [fitness]
  duty: coach people to get fitter and stronger
  terms: [workout plan, weight loss, strength training, hiit, fitness class, nasm, fat loss, kettlebell, personal training, bodybuilding, functional fitness, muscle gain, weightlifting, body transformation, les mills, crossfit, calisthenics, fitness bootcamp, fitness goals]
  buys: [coaching app, fitness equipment]

- id: yoga-teacher
  name: Yoga teacher
  plural: yoga teachers
  near: [personal-trainer]
  titles: [yoga teacher, yoga instructor, pilates instructor, pilates teacher, meditation teacher, mindfulness teacher, barre instructor, yoga therapist, breathwork facilitator, yogalehrerin, profesora de yoga, professeur de yoga]
  industries: [fitness]
  duty: teach yoga, Pilates or meditation
  terms: [vinyasa, reformer, mindfulness, yoga retreat, breathwork, yoga, pilates, hatha, ashtanga, yin yoga, ryt, pranayama, meditation, prenatal yoga, mbsr, restorative yoga, barre, asana practice]
  buys: [yoga mats, class booking software]

- id: gym-manager
  name: Gym manager
  plural: gym managers
  near: [personal-trainer, venue-manager]
  titles: [gym manager, gym owner, fitness manager, fitness director, leisure centre manager, health club manager, recreation manager, aquatics director, yoga studio owner, country club manager, golf club manager, director of golf]
  areas: [parks and recreation, leisure services, aquatics]
  at:
    - { industries: [fitness, golf], titles: [general manager, club manager, studio manager, owner, studio owner, manager, centre manager] }
  industries: [fitness]
  duty: run clubs and keep their members coming
  leads: own a club's budget and choose its equipment
  terms: [member retention, class timetable, gym membership, membership sales, leisure centre, mindbody, group exercise, boutique fitness, gym floor, member attrition, pt revenue, swim school, pool plant, health club, presale memberships, tee sheet, club membership, recreation program]
  buys: [gym equipment, membership software, class booking software]

- id: outdoor-instructor
  name: Outdoor instructor
  plural: outdoor instructors
  near: [tour-guide, sports-coach]
  titles: [outdoor instructor, ski instructor, snowboard instructor, mountain guide, climbing instructor, dive instructor, scuba instructor, divemaster, surf instructor, sailing instructor, raft guide, expedition leader, lifeguard, skilehrer, bergführer, moniteur de ski]
  areas: [outdoor education]
  duty: teach outdoor sports and keep people safe
  terms: [padi, mountaineering, wilderness first aid, kayaking, avalanche safety, ski lesson, rock climbing, scuba diving, backcountry, bushcraft, rya, whitewater, ifmga, canoeing, surf lesson, mountain leader, high ropes, expedition]

- id: greenkeeper
  name: Greenkeeper
  plural: greenkeepers
  near: [gardener]
  titles: [greenkeeper, greenskeeper, head greenkeeper, golf course superintendent, groundsman, head groundsman, turf manager, sports turf manager, groundsperson, head groundsperson]
  at:
    - { industries: [golf], titles: [superintendent, course manager, assistant superintendent] }
  duty: keep courses and pitches fit for play
  terms: [turf, putting green, aeration, pitch maintenance, mowing, fairway, topdressing, overseeding, green speed, bentgrass, turf disease, gcsaa, bigga, line marking, playing surface, scarifying, course conditioning, bunker renovation]
  buys: [turf equipment, irrigation, grass seed, fertiliser]
