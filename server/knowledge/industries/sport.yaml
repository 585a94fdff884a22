# Sport and fitness: teams, governing bodies, gyms and clubs.
- id: sport
  name: Sport
  one: a sports organisation
  field: the sports business
  near: [sporting-goods]
  names: [sport, sports industry, sports business, spectator sports, sports tech, sports and recreation, sports organization]
  cues: [sports, sporting club, deportes, sportif]
  hints: [athletics, active]
  terms: [athlete, tournament, sports sponsorship, coaching session, fan engagement, grassroots sport, sports science, championship, broadcast rights, youth sports]

- id: sports-teams
  name: Sports teams and leagues
  parent: sport
  one: "a sports team, league or governing body"
  field: competitive sport
  near: [venues]
  names: [sports teams and leagues, sports team, sports club, football club, sports league, sports teams and clubs, pro sports, professional sports, soccer club, rugby club, sports governing body, motorsport]
  cues: [fc, football club, rugby, cricket, soccer, basketball, baseball, hockey, football, afc, rfc, athletic club, olympic committee, football association, motorsport, tennis, netball, volleyball, futbol, calcio, swim club]
  hints: [united, racing, league, rovers, athletics]
  terms: [matchday, season ticket, player recruitment, scouting, youth academy, performance analysis, kit sponsor, transfer window, playoffs, injury prevention]
  buyers: [partnerships, operations, marketing]

- id: fitness
  name: Fitness
  parent: sport
  one: a fitness business
  field: the fitness business
  near: [physiotherapy, salons-spas]
  names: [fitness, gym, health club, fitness studio, wellness and fitness services, health wellness and fitness, yoga studio, leisure center, pilates studio, gym chain]
  cues: [fitness, gym, crossfit, yoga, pilates, health club, leisure center, personal training, barre, martial arts, boxing, strength and conditioning, jiu jitsu, gimnasio, climbing]
  hints: [fit, strength, wellness, performance]
  terms: [gym membership, group class, workout, personal training, strength training, hiit, spin class, reformer, class booking, weight loss]

- id: golf
  name: Golf
  parent: sport
  one: a golf business
  field: the golf business
  near: [hotels]
  names: [golf, golf course, golf club, country club, golf courses and country clubs, golf industry]
  cues: [golf, country club, golf club, golf course, golf links, golf resort, golfclub]
  hints: [links]
  terms: [tee time, green fee, greenkeeping, pro shop, driving range, fairway, handicap, golf cart, turf management, clubhouse]
