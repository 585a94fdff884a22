# Acronyms that are a mere respelling of a title, so that "CEO" to "Chief Executive Officer" raises no alert.
ceo: chief executive officer
cfo: chief financial officer
cto: chief technology officer
coo: chief operating officer
cmo: chief marketing officer
cio: chief information officer
ciso: chief information security officer
cro: chief revenue officer
cpo: chief product officer
chro: chief human resources officer
gm: general manager
md: managing director
hr: human resources
it: information technology
pr: public relations
qa: quality assurance
rn: registered nurse
ae: account executive
swe: software engineer
eng: engineer
