# Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
# Wejście: q, a potem q numerów w osobnych wierszach.
# Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
require 'date'

WEIGHTS = [1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1].freeze
CENTURIES = [1900, 2000, 2100, 2200, 1800].freeze

Person = Struct.new(:birth_date, :sex)

def valid_checksum?(pesel)
  sum = pesel.chars.zip(WEIGHTS).sum { |digit, weight| digit.to_i * weight }
  (sum % 10).zero?
end

def parse_pesel(pesel)
  return nil unless pesel.match?(/\A\d{11}\z/) && valid_checksum?(pesel)

  # Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
  century_index, month = pesel[2, 2].to_i.divmod(20)
  year = CENTURIES[century_index] + pesel[0, 2].to_i
  day = pesel[4, 2].to_i
  return nil unless Date.valid_date?(year, month, day)

  Person.new(Date.new(year, month, day), pesel[9].to_i.even? ? 'K' : 'M')
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  $stdin.read.split.drop(1).each do |pesel|
    person = parse_pesel(pesel)
    puts person ? "#{person.birth_date} #{person.sex}" : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
