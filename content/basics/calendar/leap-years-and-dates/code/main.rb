# Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
# Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
# Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.

MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].freeze

CalendarDate = Struct.new(:day, :month, :year)

def leap_year?(year)
  (year % 4 == 0 && year % 100 != 0) || year % 400 == 0
end

def get_month_length(month, year)
  month == 2 && leap_year?(year) ? 29 : MONTH_LENGTHS[month - 1]
end

def valid_date?(date)
  date.year.positive? &&
    date.month.between?(1, 12) &&
    date.day.between?(1, get_month_length(date.month, date.year))
end

# Dzień 1 stycznia roku 1 ma numer 1.
def get_day_number(date)
  years = date.year - 1
  days = (365 * years) + (years / 4) - (years / 100) + (years / 400)
  # Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
  days += (1...date.month).sum { |month| get_month_length(month, date.year) }
  days + date.day
end

def count_days_between(first, second)
  get_day_number(second) - get_day_number(first)
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  query_count.times do
    first = CalendarDate.new(*numbers.shift(3))
    second = CalendarDate.new(*numbers.shift(3))
    if valid_date?(first) && valid_date?(second)
      puts count_days_between(first, second)
    else
      puts 'BRAK'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
