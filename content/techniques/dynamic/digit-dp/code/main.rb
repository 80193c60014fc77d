# Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
# Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
# Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).

class DigitSumTable
  MAX_DIGITS = 18
  MAX_SUM = 9 * MAX_DIGITS

  def initialize
    @counts = [[1] + Array.new(MAX_SUM, 0)]
    (1..MAX_DIGITS).each do |length|
      @counts[length] = (0..MAX_SUM).map do |sum|
        (0..9).sum { |digit| get_count(length - 1, sum - digit) }
      end
    end
  end

  def count_below(limit, sum)
    count = 0
    # Metoda digits zaczyna od jedności, więc indeks to liczba dalszych cyfr.
    limit.digits.each_with_index.reverse_each do |limit_digit, length|
      # Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
      count += (0...limit_digit).sum { |digit| get_count(length, sum - digit) }
      sum -= limit_digit
    end
    count
  end

  # Liczba o numerze rank, liczonym od zera, musi istnieć.
  def find_by_rank(rank, sum)
    number = 0
    (MAX_DIGITS - 1).downto(0) do |length|
      # Pomijamy całe bloki liczb mniejszych od szukanej.
      digit = 0
      while rank >= get_count(length, sum - digit)
        rank -= get_count(length, sum - digit)
        digit += 1
      end
      number = (10 * number) + digit
      sum -= digit
    end
    number
  end

  private

  # Zwraca liczbę ciągów cyfr o danej długości i sumie.
  def get_count(length, sum)
    sum.between?(0, MAX_SUM) ? @counts[length][sum] : 0
  end
end

def main
  table = DigitSumTable.new
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.first(4 * query_count).each_slice(4) do |a, b, s, k|
    skipped = table.count_below(a, s)
    count = table.count_below(b + 1, s) - skipped
    answer = k <= count ? table.find_by_rank(skipped + k - 1, s) : 'BRAK'
    puts "#{count} #{answer}"
  end
end

main if __FILE__ == $PROGRAM_NAME
