# Sport and fitness: teams, governing bodies, gyms and clubs.
- id: sport
  name: Sport
  one: a sports organisation
  field: the sports business
  near: [sporting-goods]
  names: [sport, sports industry, sports business, spectator sports, sports tech, sports and recreation, sports organization, sports company, sports and recreation instruction, sports sector, sports technology, sports academy, recreation]
  cues: [sports, sporting club, deportes, sportif]
  hints: [athletics, active]
  terms: [athlete, tournament, sports sponsorship, coaching session, fan engagement, grassroots sport, sports science, championship, broadcast rights, youth sports, athletic performance, athlete development, elite sport, amateur sport, womens sport, college athletics, olympic, paralympic, sports marketing, sports analytics, sports data, sports coaching, sports camp, sports facility, sports event, sports medicine, anti doping, marathon, triathlon, cycling, swimming, tennis, padel, pickleball, athletics, winter sports, water sports, combat sports, sports fans, race timing]

- id: sports-teams
  name: Sports teams and leagues
  parent: sport
  one: "a sports team, league or governing body"
  field: competitive sport
  near: [venues]
  names: [sports teams and leagues, sports team, sports club, football club, sports league, sports teams and clubs, pro sports, professional sports, soccer club, rugby club, sports governing body, motorsport, sports franchise, cricket club, basketball team, baseball team, hockey team, football team, racing team, governing body, athletic department, soccer team, performing arts and spectator sports, spectator sports]
  cues: [fc, football club, rugby, cricket, soccer, basketball, baseball, hockey, football, afc, rfc, athletic club, olympic committee, football association, motorsport, tennis, netball, volleyball, futbol, calcio, swim club]
  hints: [united, racing, league, rovers, athletics]
  terms: [matchday, season ticket, player recruitment, scouting, youth academy, performance analysis, kit sponsor, transfer window, playoffs, injury prevention, football, soccer, rugby, cricket, basketball, baseball, ice hockey, netball, volleyball, game day, first team, training ground, home games, fixtures, league table position, promotion and relegation, salary cap, draft pick, free agency, player development, player welfare, match analysis, shirt sponsor, replica kit, fan base, supporters, minor league, club ownership, locker room, formula 1]
  buyers: [partnerships, operations, marketing, sporting-director]

- id: fitness
  name: Fitness
  parent: sport
  one: a fitness business
  field: the fitness business
  near: [physiotherapy, salons-spas]
  names: [fitness, gym, health club, fitness studio, wellness and fitness services, health wellness and fitness, yoga studio, leisure center, pilates studio, gym chain, fitness club, fitness center, fitness company, fitness brand, boutique fitness, wellness, fitness industry, climbing gym, martial arts school, fitness and wellness, recreational facilities and services]
  cues: [fitness, gym, crossfit, yoga, pilates, health club, leisure center, personal training, barre, martial arts, boxing, strength and conditioning, jiu jitsu, gimnasio, climbing, fitnessstudio, barbell, taekwondo, karate]
  hints: [fit, strength, wellness, performance]
  terms: [gym membership, group class, workout, personal training, strength training, hiit, spin class, reformer, class booking, weight loss, yoga, pilates, barre, crossfit, bootcamp class, indoor cycling, zumba, boxing, kickboxing, martial arts, jiu jitsu, bouldering, weightlifting, powerlifting, bodybuilding, functional training, circuit training, cardio, free weights, group exercise, fitness class, fitness app, online coaching, gym floor, gym members, body composition, corporate wellness, swim lessons, class pack]
  buyers: [gym-manager]

- id: golf
  name: Golf
  parent: sport
  one: a golf business
  field: the golf business
  near: [hotels]
  names: [golf, golf course, golf club, country club, golf courses and country clubs, golf industry, golf resort, golf company, golf operator]
  cues: [golf, country club, golf club, golf course, golf links, golf resort, golfclub]
  hints: [links]
  terms: [tee time, green fee, greenkeeping, pro shop, driving range, fairway, handicap, golf cart, turf management, clubhouse, golfers, "18 hole", nine hole, links course, championship course, putting green, bunker, tee sheet, golf lessons, golf membership, golf tournament, golf outing, golf day, golf simulator, indoor golf, launch monitor, club fitting, caddie, golf buggy, course design, course maintenance, turfgrass, bentgrass, pga professional, junior golf, golf travel, initiation fee, rounds played, pro am, golf swing]
  buyers: [greenkeeper]
