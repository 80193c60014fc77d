// Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
// Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
// Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, SysUtils;

type
  // Po jednym liczniku dla każdej klasy.
  TCounts = array of Integer;
  TWordCounts = specialize TDictionary<string, TCounts>;
  TPrediction = record
    ClassLabel: Integer;
    Probabilities: array of Double;
  end;

  TNaiveBayes = class
  private
    FTextCounts, FWordTotals: TCounts;
    FWordCounts: TWordCounts;
    function ComputeLogScore(const Words: TStringArray; K: Integer): Double;
  public
    constructor Create(ClassCount: Integer);
    destructor Destroy; override;
    procedure AddText(const Words: TStringArray; K: Integer);
    function ClassifyText(const Words: TStringArray): TPrediction;
  end;

constructor TNaiveBayes.Create(ClassCount: Integer);
begin
  inherited Create;
  SetLength(FTextCounts, ClassCount);
  SetLength(FWordTotals, ClassCount);
  FWordCounts := TWordCounts.Create;
end;

destructor TNaiveBayes.Destroy;
begin
  FWordCounts.Free;
  inherited Destroy;
end;

procedure TNaiveBayes.AddText(const Words: TStringArray; K: Integer);
var
  Token: string;
  Counts: TCounts;
begin
  Inc(FTextCounts[K]);
  Inc(FWordTotals[K], Length(Words));
  for Token in Words do
  begin
    if not FWordCounts.TryGetValue(Token, Counts) then
    begin
      Counts := nil;
      SetLength(Counts, Length(FTextCounts));
      FWordCounts.Add(Token, Counts);
    end;
    // Counts wskazuje tę samą tablicę, którą przechowuje słownik.
    Inc(Counts[K]);
  end;
end;

function TNaiveBayes.ComputeLogScore(const Words: TStringArray;
  K: Integer): Double;
var
  Token: string;
  Counts: TCounts;
  Denominator: Double;
begin
  Denominator := FWordTotals[K] + FWordCounts.Count;
  // Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
  Result := Ln(FTextCounts[K]);
  for Token in Words do
    if FWordCounts.TryGetValue(Token, Counts) then
      Result := Result + Ln((Counts[K] + 1) / Denominator);
end;

function TNaiveBayes.ClassifyText(const Words: TStringArray): TPrediction;
var
  Scores: array of Double = nil;
  BestScore, Total: Double;
  K: Integer;
begin
  Result := Default(TPrediction);
  SetLength(Scores, Length(FTextCounts));
  for K := 0 to High(Scores) do
  begin
    Scores[K] := ComputeLogScore(Words, K);
    if Scores[K] > Scores[Result.ClassLabel] then
      Result.ClassLabel := K;
  end;
  // Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
  BestScore := Scores[Result.ClassLabel];
  Total := 0;
  for K := 0 to High(Scores) do
    Total := Total + Exp(Scores[K] - BestScore);
  SetLength(Result.Probabilities, Length(Scores));
  for K := 0 to High(Scores) do
    Result.Probabilities[K] := Exp(Scores[K] - BestScore) / Total;
end;

function ReadToken: string;
var
  Character: Char;
begin
  Result := '';
  while not Eof do
  begin
    Read(Character);
    if Character > ' ' then
      Result := Result + Character
    else if Result <> '' then
      Break;
  end;
end;

function ReadText: TStringArray;
var
  WordCount, I: Integer;
begin
  Read(WordCount);
  Result := nil;
  SetLength(Result, WordCount);
  for I := 0 to WordCount - 1 do
    Result[I] := ReadToken;
end;

var
  Model: TNaiveBayes;
  Prediction: TPrediction;
  Probability: Double;
  Count, ClassCount, QueryCount, ClassLabel, I: Integer;
begin
  Read(Count, ClassCount, QueryCount);
  Model := TNaiveBayes.Create(ClassCount);
  try
    for I := 1 to Count do
    begin
      Read(ClassLabel);
      Model.AddText(ReadText, ClassLabel);
    end;

    for I := 1 to QueryCount do
    begin
      Prediction := Model.ClassifyText(ReadText);
      Write(Prediction.ClassLabel);
      for Probability in Prediction.Probabilities do
        Write(' ', Probability:0:4);
      WriteLn;
    end;
  finally
    Model.Free;
  end;
end.
