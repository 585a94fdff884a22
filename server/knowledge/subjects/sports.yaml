# Sports and kinds of exercise.
- name: soccer
  terms: [soccer, premier league, uefa, fifa, football club, football academy, nwsl, futsal, efl championship, grassroots football, bundesliga, la liga]
- name: American football
  terms: [nfl, american football, college football, quarterback, flag football, super bowl, gridiron, linebacker, nflpa, offensive coordinator, wide receiver, high school football]
- name: basketball
  terms: [basketball, nba, wnba, fiba, euroleague, march madness, aau basketball, g league, point guard, 3x3, youth basketball, basketball coach]
- name: baseball
  terms: [baseball, mlb, softball, minor league, little league, sabermetrics, pitching coach, ballpark, hitting coach, statcast, fastpitch, spring training]
- name: rugby and cricket
  terms: [rugby, six nations, rugby league, rugby union, nrl, cricket, t20, county cricket, test match, bcci, cricketer, rugby sevens]
- name: racket sports
  terms: [tennis, pickleball, padel, badminton, squash club, usta, wta, atp tour, table tennis, racquet, racket sports, lawn tennis]
- name: golf
  terms: [golf, pga, lpga, golf course, country club, golf simulator, golfer, driving range, club fitting, usga, caddie, ryder cup]
- name: endurance sports
  terms: [marathon, triathlon, ironman, trail running, ultramarathon, parkrun, running club, race director, track and field, endurance sports, run coach, half marathon]
- name: cycling
  terms: [road cycling, mountain biking, bike shop, tour de france, gravel bike, bike fitting, velodrome, cyclist, bmx, bicycle, cyclocross, cycling team]
- name: water sports
  terms: [swimming, swim school, surfing, sailing, rowing, scuba, kayaking, aquatics, lifeguard, regatta, paddleboarding, water polo]
- name: winter sports
  terms: [skiing, snowboarding, ski resort, ice hockey, nhl, figure skating, ski instructor, ice rink, snowsports, snowmaking, ski patrol, winter olympics]
- name: climbing and the outdoors
  terms: [rock climbing, bouldering, mountaineering, hiking, outdoor gear, climbing gym, backpacking, camping, outdoor recreation, fly fishing, mountain guide, outdoor apparel]
- name: combat sports
  terms: [boxing, mixed martial arts, martial arts, jiu-jitsu, ufc, judo, karate, taekwondo, muay thai, wrestling, kickboxing, bjj]
- name: motorsport
  terms: [motorsport, formula 1, formula one, nascar, indycar, motogp, karting, race team, le mans, formula e, race car, formula student]
- name: esports
  terms: [esports, e-sports, competitive gaming, league of legends, valorant, counter-strike, gaming tournament, pro gamer, dota, rocket league, shoutcaster, lan event]
- name: yoga and mindfulness
  terms: [yoga, pilates, meditation, mindfulness, breathwork, vinyasa, mbsr, ryt, wellness retreat, tai chi, ashtanga, sound bath]
- name: strength training
  terms: [strength and conditioning, crossfit, powerlifting, weightlifting, personal training, cscs certified, hyrox, hiit, boutique fitness, bodybuilding, group fitness, nasm]
- name: elite athletes
  terms: [olympian, paralympic, olympic, professional athlete, elite athlete, sports science, sport psychology, ncaa, student-athlete, nil deals, college athletics, athlete management]
- name: sports analytics
  terms: [sports analytics, player tracking, statsbomb, hudl, wyscout, expected goals, sports data, sportradar, player scouting, match analysis, sports tech, opta data]
- name: youth and community sport
  terms: [youth sports, grassroots sport, community sport, sport for development, physical education, school sport, youth league, sports camp, sports participation, safesport, physical literacy, adaptive sports]
- name: women's sport
  terms: [women's sports, women's football, women's soccer, female athletes, women's basketball, netball, women's rugby, women's cricket, girls in sport, lionesses, women in sport, nwsl]
- name: court and field team sports
  terms: [volleyball, lacrosse, field hockey, handball, ultimate frisbee, gaelic football, australian rules, afl club, beach volleyball, dodgeball, kabaddi, gaelic games]
- name: gymnastics
  terms: [gymnastics, cheerleading, acrobatics, trampolining, parkour, gymnast, tumbling coach, calisthenics, rhythmic gymnastics, cheer coach, artistic gymnastics, all-star cheer]
- name: field sports
  terms: [archery, clay shooting, firearms, deer stalking, big game hunting, gamekeeper, shooting range, angling, waterfowl, bowhunting, fishing tackle, ammunition]
- name: running a gym
  terms: [gym owner, health club, gym membership, fitness studio, mindbody, ihrsa, gym chain, fitness franchise, les mills, gym management, classpass, gym equipment]
