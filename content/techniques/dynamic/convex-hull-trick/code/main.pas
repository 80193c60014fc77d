// Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
// Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
// Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
program Main;

{$mode objfpc}{$H+}

type
  TLine = record
    Slope, Intercept: Int64;
    Source: Integer;
  end;
  // Kolejka zajmuje w tablicy Lines indeksy od Head do Tail - 1.
  TLowerEnvelope = record
    Lines: array of TLine;
    Head, Tail: Integer;
  end;
  TSensors = array of Integer;
  TRoute = record
    Cost: Int64;
    Sensors: TSensors;
  end;

function EvaluateAt(const Line: TLine; X: Int64): Int64;
begin
  Result := Line.Slope * X + Line.Intercept;
end;

// Czy R wyprzedza Q nie później, niż Q wyprzedza P?
function IsRedundant(const P, Q, R: TLine): Boolean;
begin
  Result := (R.Intercept - Q.Intercept) * (P.Slope - Q.Slope) <=
    (Q.Intercept - P.Intercept) * (Q.Slope - R.Slope);
end;

// Nachylenia kolejnych prostych muszą maleć.
procedure AddLine(var Envelope: TLowerEnvelope; const Line: TLine);
begin
  with Envelope do
  begin
    while (Tail - Head >= 2) and
      IsRedundant(Lines[Tail - 2], Lines[Tail - 1], Line) do
      Dec(Tail);
    if Tail = Length(Lines) then
      SetLength(Lines, 2 * Tail + 1);
    Lines[Tail] := Line;
    Inc(Tail);
  end;
end;

// Punkty kolejnych zapytań nie mogą maleć.
function FindLowestLine(var Envelope: TLowerEnvelope; X: Int64): TLine;
begin
  with Envelope do
  begin
    while (Tail - Head >= 2) and
      (EvaluateAt(Lines[Head + 1], X) <= EvaluateAt(Lines[Head], X)) do
      Inc(Head);
    Result := Lines[Head];
  end;
end;

function RestoreRoute(const Senders: TSensors): TSensors;
var
  Count, Sensor, I: Integer;
begin
  Count := 1;
  Sensor := High(Senders);
  while Sensor <> 0 do
  begin
    Sensor := Senders[Sensor];
    Inc(Count);
  end;
  Result := nil;
  SetLength(Result, Count);
  Result[Count - 1] := High(Senders);
  for I := Count - 1 downto 1 do
    Result[I - 1] := Senders[Result[I]];
end;

function FindCheapestRoute(const Positions: array of Integer;
  FixedCost: Int64): TRoute;
var
  Envelope: TLowerEnvelope;
  Senders: TSensors;
  Lowest, Line: TLine;
  X, Cost: Int64;
  I: Integer;
begin
  Envelope := Default(TLowerEnvelope);
  SetLength(Senders, Length(Positions));
  Cost := 0;
  for I := 0 to High(Positions) do
  begin
    X := Positions[I];
    if I > 0 then
    begin
      Lowest := FindLowestLine(Envelope, X);
      Cost := X * X + FixedCost + EvaluateAt(Lowest, X);
      Senders[I] := Lowest.Source;
    end;
    Line.Slope := -2 * X;
    Line.Intercept := Cost + X * X;
    Line.Source := I;
    AddLine(Envelope, Line);
  end;
  Result.Cost := Cost;
  Result.Sensors := RestoreRoute(Senders);
end;

var
  Positions: array of Integer;
  FixedCost: Int64;
  Route: TRoute;
  N, I: Integer;
begin
  Read(N, FixedCost);
  SetLength(Positions, N);
  for I := 0 to N - 1 do
    Read(Positions[I]);

  Route := FindCheapestRoute(Positions, FixedCost);

  WriteLn(Route.Cost);
  Write(Route.Sensors[0]);
  for I := 1 to High(Route.Sensors) do
    Write(' ', Route.Sensors[I]);
  WriteLn;
end.
