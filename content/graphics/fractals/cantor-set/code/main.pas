// Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
// Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
// Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TSegmentHandler = procedure(Start, Finish: Integer);

// Długość musi być podzielna przez 3^N.
procedure GenerateCantor(Start, SegmentLength, N: Integer;
  OnSegment: TSegmentHandler);
var
  Third: Integer;
begin
  if N = 0 then
    OnSegment(Start, Start + SegmentLength)
  else
  begin
    Third := SegmentLength div 3;
    GenerateCantor(Start, Third, N - 1, OnSegment);
    GenerateCantor(Start + 2 * Third, Third, N - 1, OnSegment);
  end;
end;

function IsInCantorSet(P, Q: Integer): Boolean;
var
  I: Integer;
begin
  // Licznik ma Q + 1 możliwych wartości, więc później tylko się powtarza.
  for I := 0 to Q do
  begin
    P := 3 * P;
    if (Q < P) and (P < 2 * Q) then
      Exit(False);
    if P >= 2 * Q then
      Dec(P, 2 * Q);
  end;
  Result := True;
end;

procedure PrintSegment(Start, Finish: Integer);
begin
  WriteLn(Start, ' ', Finish);
end;

var
  N, FractionCount, P, Q, I: Integer;
begin
  Read(N, FractionCount);
  GenerateCantor(0, 3 ** N, N, @PrintSegment);
  for I := 1 to FractionCount do
  begin
    Read(P, Q);
    if IsInCantorSet(P, Q) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
