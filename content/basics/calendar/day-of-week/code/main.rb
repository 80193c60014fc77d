# Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
# Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
# Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).

def get_day_of_week(day, month, year)
  # Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
  if month <= 2
    month += 12
    year -= 1
  end
  month_shift = 13 * (month + 1) / 5
  year_shift = year + (year / 4) - (year / 100) + (year / 400)
  days_since_saturday = (day + month_shift + year_shift) % 7
  # Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
  ((days_since_saturday + 5) % 7) + 1
end

def main
  numbers = $stdin.read.split.drop(1).map(&:to_i)
  numbers.each_slice(3) do |day, month, year|
    puts get_day_of_week(day, month, year)
  end
end

main if __FILE__ == $PROGRAM_NAME
