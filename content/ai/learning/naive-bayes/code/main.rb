# Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
# Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
# Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
require 'set'

class NaiveBayes
  def initialize(class_count)
    @text_counts = Array.new(class_count, 0)
    @word_totals = Array.new(class_count, 0)
    @word_counts = Array.new(class_count) { Hash.new(0) }
    @vocabulary = Set.new
  end

  def add_text(words, label)
    @text_counts[label] += 1
    @word_totals[label] += words.size
    words.each { |word| @word_counts[label][word] += 1 }
    @vocabulary.merge(words)
  end

  def compute_probabilities(words)
    known_words = words.select { |word| @vocabulary.include?(word) }
    scores = @text_counts.each_index.map do |label|
      compute_log_score(known_words, label)
    end
    # Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
    best_score = scores.max
    weights = scores.map { |score| Math.exp(score - best_score) }
    total = weights.sum
    weights.map { |weight| weight / total }
  end

  private

  def compute_log_score(words, label)
    counts = @word_counts[label]
    denominator = @word_totals[label] + @vocabulary.size
    # Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
    Math.log(@text_counts[label]) +
      words.sum { |word| Math.log((counts[word] + 1).fdiv(denominator)) }
  end
end

def read_text(tokens)
  length = tokens.shift.to_i
  tokens.shift(length)
end

def main
  tokens = $stdin.read.split
  count, class_count, query_count = tokens.shift(3).map(&:to_i)
  model = NaiveBayes.new(class_count)
  count.times do
    label = tokens.shift.to_i
    model.add_text(read_text(tokens), label)
  end

  query_count.times do
    probabilities = model.compute_probabilities(read_text(tokens))
    best_label = probabilities.index(probabilities.max)
    texts = probabilities.map { |value| format('%.4f', value) }
    puts [best_label, *texts].join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
