# Rank words in titles, from the lowest level up. `asked` are further words that a goal uses for the level.
levels:
  trainee:
    words: [intern, trainee, apprentice, student, volunteer, aspiring, candidate, placement, new grad]
    asked: []
  junior:
    words: [junior, assistant, graduate, entry level, clerk, aide, helper, commis]
    asked: [early career]
  staff:
    words: [specialist, analyst, associate, coordinator, officer, representative, consultant, advisor, administrator, technician,
      engineer, generalist, professional, expert, strategist, agent, operator, planner, scientist, researcher, worker, staff,
      practitioner, contractor, freelancer, architect, designer, assistant]
    asked: [frontline, front line, individual contributor, mid level, rank and file]
  senior:
    words: [senior, lead, manager, supervisor, principal, foreman, superintendent, team leader, leader, master, controller,
      assistant director, associate director, assistant manager, assistant vp, assistant principal, sous]
    asked: [veteran, middle management]
  director:
    words: [director, head, dean, deputy chief, deputy director, deputy head, boss]
    asked: [leadership, senior leader, senior people, director level]
  vp:
    words: [vp]
    asked: [vp level]
  chief:
    words: [chief, president, owner, founder, partner, proprietor, chair, chairman, chairwoman, managing director, general manager,
      executive director, general partner, managing partner]
    asked: [executive, c level, c suite, cxo, senior executive]

# Phrases that hold a rank word but give no rank.
noRank: [business partner, people partner, talent partner, client partner, product owner, process owner, head office,
  student services, student affairs, student success, volunteer coordinator, volunteer manager, graduate recruitment, lead generation,
  senior living, senior care, partner manager, partner marketing, partner success, partner sales, channel partner, master data]
