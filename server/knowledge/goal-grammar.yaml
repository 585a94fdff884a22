# Phrases that say what the next words of a goal are about.
# The user's own situation.
own: [i, i'm, im, i've, ive, i'd, i'll, we, we're, we've, we'd, we'll, my, our, as a, as an]
# Whom the user wants. Words before one of `wantVerbs` in its sentence describe the user: "Nurse looking for ...".
wantVerbs: [need, needs, needing, want, wanting, wanna, looking for, looking to, lookin for, seeking, seek, seeks, searching for,
  in search of, trying to, hoping to, hoping for, would like, would love, i'd like, i'd love, we'd like, we'd love, keen to, require, am after, i'm after, we're after]
want: [find, finding, meet, talk to, talk with, speak to, speak with, chat with, chat to, connect with, connect me, reach, intro to,
  intros to, introduction to, introduce me, in front of, in touch with, hear from, targeting, who do i know, do i know, anyone, anybody, someone,
  somebody, know any, missing, show me]
# More about the person wanted.
detail: [who, who's, who've, who'd, whose, that, which, with, w, knows, knowing, must, should, has, having, where, whoever,
  experienced in, specializing in, specializes in, focused on, familiar with, on, about, around, regarding, for, to]
# Whom to leave out. The weak ones count only where the user is not describing themselves: "we have no CFO" excludes nobody.
exclude: [can't be, cant be, cannot be, don't want, dont want, do not want, don't need, dont need, do not need, not interested in, not looking for, not after,
  except, excluding, exclude, other than, apart from, anyone but, anything but, rather than, instead of, avoid, skip, no more, please no,
  sick of, tired of, done with]
weakExclude: [not, no, nor]
# Words that neither ask nor exclude.
aside: [can't find, cant find, cannot find, not selling, used to sell, used to be, used to work, not necessarily, not just, not only, no need, not sure, no idea, no clue, no preference, doesn't have to, doesn't need to,
  does not have to, don't have to, don't mind, dont mind, don't care, dont care, doesn't matter, no matter, not essential, not fussy, not picky,
  already have, already got, already know, not yet, no luck, no budget, no rush]
# The start of a further ask.
another: [and separately, also, plus, as well as, secondly, separately, additionally, and then]

# Words for a person that make a role of an area of work: "a marketing person".
personWords: [person, people, expert, folk, guy, pro, type, team, talent, hire, help, support, role, job, position, exec, executive, guru, whiz, wizard, department]
# Verbs that do the same: "who runs payroll".
dutyVerbs: [run, running, own, lead, leading, head, manage, managing, handle, oversee, do, does, doing, in, of]
# Words before a role that say that it lies in the past.
formerWords: [former, formerly, ex, retired, ret, emeritus, emerita, previously, recovering]
# Words for an organisation, which make an industry of the words before them.
organisationWords: [company, firm, business, brand, agency, studio, shop, house, plant, chain, group, organization, operator,
  startup, practice, fund, institution, center, authority, facility, site, body, outlet]
# A demonym before one of these names a language or a cuisine, not a place.
cultureWords: [restaurant, place, food, cuisine, chef, cook, bakery, wine, speaker, speaking, language, translator, translation,
  interpreter, teacher, tutor, to, literature, history, art, fluent]
# After "who", these say that the role lies in the past: "nurses who left".
leftWords: [quit, left, retired, turned, switched, exited, sold, used]
# Beside a company, these say that its former staff will do.
alumniWords: [alumni, alum, alumnus, formerly, previously, worked]
