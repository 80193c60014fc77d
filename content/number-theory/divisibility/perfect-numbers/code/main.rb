# Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
# Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
# Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.

def sum_proper_divisors(n)
  return 0 if n < 2

  # Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
  total = 1
  2.upto(Integer.sqrt(n)) do |d|
    next unless (n % d).zero?

    total += d
    # Pierwiastek z n dodajemy tylko raz.
    total += n / d if d * d != n
  end
  total
end

def perfect?(n)
  sum_proper_divisors(n) == n
end

def amicable?(n)
  # Tylko m może być drugą liczbą w parze.
  m = sum_proper_divisors(n)
  m != n && sum_proper_divisors(m) == n
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.first(query_count).each do |n|
    perfect = perfect?(n) ? 'TAK' : 'NIE'
    amicable = amicable?(n) ? 'TAK' : 'NIE'
    puts "#{sum_proper_divisors(n)} #{perfect} #{amicable}"
  end
end

main if __FILE__ == $PROGRAM_NAME
