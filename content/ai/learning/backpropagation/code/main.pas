// Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
// Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
// Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
program Main;

{$mode objfpc}{$H+}

type
  TVector = array of Double;
  TSample = record
    Features: TVector;
    Target: Double;
  end;
  // Wagi każdego neuronu zaczynają się od wyrazu wolnego.
  TNetwork = record
    HiddenWeights: array of TVector;
    OutputWeights: TVector;
  end;

// Niedodatni wykładnik chroni przed przepełnieniem.
function ComputeSigmoid(Z: Double): Double;
begin
  if Z >= 0 then
    Result := 1 / (1 + Exp(-Z))
  else
    Result := Exp(Z) / (1 + Exp(Z));
end;

function ComputeActivation(const Weights, Inputs: TVector): Double;
var
  Sum: Double;
  I: Integer;
begin
  Sum := Weights[0];
  for I := 0 to High(Inputs) do
    Sum := Sum + Weights[I + 1] * Inputs[I];
  Result := ComputeSigmoid(Sum);
end;

procedure UpdateWeights(var Weights: TVector; const Inputs: TVector;
  Step: Double);
var
  I: Integer;
begin
  Weights[0] := Weights[0] - Step;
  for I := 0 to High(Inputs) do
    Weights[I + 1] := Weights[I + 1] - Step * Inputs[I];
end;

function ComputeHidden(const Network: TNetwork;
  const Features: TVector): TVector;
var
  J: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Network.HiddenWeights));
  for J := 0 to High(Result) do
    Result[J] := ComputeActivation(Network.HiddenWeights[J], Features);
end;

function PredictOutput(const Network: TNetwork;
  const Features: TVector): Double;
begin
  Result := ComputeActivation(Network.OutputWeights,
    ComputeHidden(Network, Features));
end;

procedure Backpropagate(var Network: TNetwork; const Sample: TSample;
  LearningRate: Double);
var
  H: TVector;
  Y, Delta, HiddenDelta: Double;
  J: Integer;
begin
  H := ComputeHidden(Network, Sample.Features);
  Y := ComputeActivation(Network.OutputWeights, H);
  Delta := (Y - Sample.Target) * Y * (1 - Y);
  for J := 0 to High(H) do
  begin
    HiddenDelta := Delta * Network.OutputWeights[J + 1] * H[J] * (1 - H[J]);
    UpdateWeights(Network.HiddenWeights[J], Sample.Features,
      LearningRate * HiddenDelta);
  end;
  // Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
  UpdateWeights(Network.OutputWeights, H, LearningRate * Delta);
end;

function ReadReals(Count: Integer): TVector;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 0 to Count - 1 do
    Read(Result[I]);
end;

procedure PrintReals(const Values: TVector);
var
  I: Integer;
begin
  for I := 0 to High(Values) - 1 do
    Write(Values[I]:0:4, ' ');
  WriteLn(Values[High(Values)]:0:4);
end;

var
  Network: TNetwork;
  Samples: array of TSample;
  Outputs: TVector;
  LearningRate: Double;
  Count, Dimension, HiddenCount, EpochCount, Epoch, I: Integer;
begin
  Read(Count, Dimension, HiddenCount, EpochCount, LearningRate);
  SetLength(Network.HiddenWeights, HiddenCount);
  for I := 0 to HiddenCount - 1 do
    Network.HiddenWeights[I] := ReadReals(Dimension + 1);
  Network.OutputWeights := ReadReals(HiddenCount + 1);
  SetLength(Samples, Count);
  for I := 0 to Count - 1 do
  begin
    Samples[I].Features := ReadReals(Dimension);
    Read(Samples[I].Target);
  end;

  for Epoch := 1 to EpochCount do
    for I := 0 to Count - 1 do
      Backpropagate(Network, Samples[I], LearningRate);

  for I := 0 to HiddenCount - 1 do
    PrintReals(Network.HiddenWeights[I]);
  PrintReals(Network.OutputWeights);
  SetLength(Outputs, Count);
  for I := 0 to Count - 1 do
    Outputs[I] := PredictOutput(Network, Samples[I].Features);
  PrintReals(Outputs);
end.
