// Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
// Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
// Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
program Main;

{$mode objfpc}{$H+}

type
  TVector = array of Int64;
  TSample = record
    Features: TVector;
    ClassLabel: Integer;
  end;
  TPerceptron = record
    Bias: Int64;
    Weights: TVector;
  end;

// Wynik dodatni oznacza klasę 1.
function ComputeScore(const Perceptron: TPerceptron;
  const Features: TVector): Int64;
var
  J: Integer;
begin
  Result := Perceptron.Bias;
  for J := 0 to High(Features) do
    Inc(Result, Perceptron.Weights[J] * Features[J]);
end;

procedure UpdateWeights(var Perceptron: TPerceptron; const Sample: TSample);
var
  J: Integer;
begin
  // Wyraz wolny to waga cechy stale równej 1.
  Inc(Perceptron.Bias, Sample.ClassLabel);
  for J := 0 to High(Sample.Features) do
    Inc(Perceptron.Weights[J], Sample.ClassLabel * Sample.Features[J]);
end;

// Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
function TrainPerceptron(const Samples: array of TSample; EpochLimit: Integer;
  out Perceptron: TPerceptron): Boolean;
var
  Sample: TSample;
  Epoch: Integer;
  HasMistake: Boolean;
begin
  Perceptron := Default(TPerceptron);
  SetLength(Perceptron.Weights, Length(Samples[0].Features));
  for Epoch := 1 to EpochLimit do
  begin
    HasMistake := False;
    for Sample in Samples do
      // Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
      if Sample.ClassLabel * ComputeScore(Perceptron, Sample.Features) <= 0 then
      begin
        UpdateWeights(Perceptron, Sample);
        HasMistake := True;
      end;
    if not HasMistake then
      Exit(True);
  end;
  Result := False;
end;

var
  Samples: array of TSample;
  Perceptron: TPerceptron;
  Weight: Int64;
  Count, Dimension, EpochLimit, I, J: Integer;
begin
  Read(Count, Dimension, EpochLimit);
  SetLength(Samples, Count);
  for I := 0 to Count - 1 do
  begin
    SetLength(Samples[I].Features, Dimension);
    for J := 0 to Dimension - 1 do
      Read(Samples[I].Features[J]);
    Read(Samples[I].ClassLabel);
  end;

  if TrainPerceptron(Samples, EpochLimit, Perceptron) then
    WriteLn('TAK')
  else
    WriteLn('NIE');
  Write(Perceptron.Bias);
  for Weight in Perceptron.Weights do
    Write(' ', Weight);
  WriteLn;
end.
