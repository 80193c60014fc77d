// Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
// Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
// Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Epsilon = 1e-9;

type
  TIntegers = array of Integer;
  TLabel = 0..9;
  TLabelCounts = array[TLabel] of Integer;
  TFeature = 0..99;
  TFeatureSet = set of TFeature;
  TSample = record
    Features: TIntegers;
    ClassLabel: TLabel;
  end;
  TSamples = array of TSample;
  // Liść nie ma dzieci.
  TNode = record
    ClassLabel: TLabel;
    Feature: TFeature;
    Children: array of TNode;
  end;

function CountLabels(const Samples: TSamples): TLabelCounts;
var
  I: Integer;
begin
  Result := Default(TLabelCounts);
  for I := 0 to High(Samples) do
    Inc(Result[Samples[I].ClassLabel]);
end;

function ComputeEntropy(const Samples: TSamples): Double;
var
  Count: Integer;
  Share: Double;
begin
  Result := 0;
  for Count in CountLabels(Samples) do
    if Count > 0 then
    begin
      Share := Count / Length(Samples);
      Result := Result - Share * Log2(Share);
    end;
end;

function SelectSamples(const Samples: TSamples; Feature: TFeature;
  Value: Integer): TSamples;
var
  Size, I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Samples));
  Size := 0;
  for I := 0 to High(Samples) do
    if Samples[I].Features[Feature] = Value then
    begin
      Result[Size] := Samples[I];
      Inc(Size);
    end;
  SetLength(Result, Size);
end;

// Największy przyrost daje cecha o najmniejszej entropii warunkowej.
function ChooseFeature(const Samples: TSamples; const ValueCounts: TIntegers;
  Unused: TFeatureSet): TFeature;
var
  Part: TSamples;
  Feature: TFeature;
  Entropy, BestEntropy: Double;
  Value: Integer;
begin
  Result := 0;
  BestEntropy := Infinity;
  for Feature in Unused do
  begin
    Entropy := 0;
    for Value := 0 to ValueCounts[Feature] - 1 do
    begin
      Part := SelectSamples(Samples, Feature, Value);
      Entropy := Entropy +
        ComputeEntropy(Part) * Length(Part) / Length(Samples);
    end;
    // Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
    if Entropy < BestEntropy - Epsilon then
    begin
      Result := Feature;
      BestEntropy := Entropy;
    end;
  end;
end;

function BuildDecisionTree(const Samples: TSamples;
  const ValueCounts: TIntegers; Unused: TFeatureSet): TNode;
var
  Counts: TLabelCounts;
  Candidate: TLabel;
  Part: TSamples;
  Value: Integer;
begin
  Result := Default(TNode);
  Counts := CountLabels(Samples);
  for Candidate in TLabel do
    if Counts[Candidate] > Counts[Result.ClassLabel] then
      Result.ClassLabel := Candidate;
  if (Counts[Result.ClassLabel] = Length(Samples)) or (Unused = []) then
    Exit;

  Result.Feature := ChooseFeature(Samples, ValueCounts, Unused);
  Exclude(Unused, Result.Feature);
  SetLength(Result.Children, ValueCounts[Result.Feature]);
  for Value := 0 to High(Result.Children) do
  begin
    Part := SelectSamples(Samples, Result.Feature, Value);
    if Length(Part) = 0 then
      Result.Children[Value].ClassLabel := Result.ClassLabel
    else
      Result.Children[Value] := BuildDecisionTree(Part, ValueCounts, Unused);
  end;
end;

function PredictLabel(const Node: TNode; const Features: TIntegers): TLabel;
begin
  if Length(Node.Children) = 0 then
    Result := Node.ClassLabel
  else
    Result := PredictLabel(Node.Children[Features[Node.Feature]], Features);
end;

procedure PrintTree(const Node: TNode);
var
  Value: Integer;
begin
  if Length(Node.Children) = 0 then
  begin
    Write(Node.ClassLabel);
    Exit;
  end;
  Write('x', Node.Feature, '(');
  for Value := 0 to High(Node.Children) do
  begin
    if Value > 0 then
      Write(' ');
    PrintTree(Node.Children[Value]);
  end;
  Write(')');
end;

function ReadIntegers(Count: Integer): TIntegers;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 0 to Count - 1 do
    Read(Result[I]);
end;

var
  Samples: TSamples;
  ValueCounts: TIntegers;
  Root: TNode;
  Count, Dimension, QueryCount, I: Integer;
begin
  Read(Count, Dimension, QueryCount);
  ValueCounts := ReadIntegers(Dimension);
  SetLength(Samples, Count);
  for I := 0 to Count - 1 do
  begin
    Samples[I].Features := ReadIntegers(Dimension);
    Read(Samples[I].ClassLabel);
  end;

  Root := BuildDecisionTree(Samples, ValueCounts, [0..Dimension - 1]);

  PrintTree(Root);
  WriteLn;
  for I := 1 to QueryCount do
    WriteLn(PredictLabel(Root, ReadIntegers(Dimension)));
end.
