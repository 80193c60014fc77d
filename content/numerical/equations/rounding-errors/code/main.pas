// Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
// Wejście: n, a potem n liczb rzeczywistych.
// Wyjście: zwykła suma, a pod nią suma Kahana.
program Main;

{$mode objfpc}{$H+}

function ComputeKahanSum(const Values: array of Double): Double;
var
  Sum, Compensation, Value, Term, NextSum: Double;
begin
  Sum := 0;
  Compensation := 0;
  for Value in Values do
  begin
    Term := Value + Compensation;
    NextSum := Sum + Term;
    // W nawiasie jest to, o ile suma naprawdę urosła.
    Compensation := Term - (NextSum - Sum);
    Sum := NextSum;
  end;
  Result := Sum;
end;

function ComputeNaiveSum(const Values: array of Double): Double;
var
  Value: Double;
begin
  Result := 0;
  for Value in Values do
    Result := Result + Value;
end;

var
  Values: array of Double = nil;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);
  WriteLn(ComputeNaiveSum(Values):0:6);
  WriteLn(ComputeKahanSum(Values):0:6);
end.
