// PageRank: wyznacza rangi stron metodą potęgową.
// Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
// Wyjście: rangi kolejnych stron w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  Tolerance = 1e-10;

type
  TLink = record
    Source, Target: Integer;
  end;

  TRanks = array of Double;

function PageRank(N: Integer; const Links: array of TLink;
  Damping: Double): TRanks;
var
  OutDegrees: array of Integer;
  Ranks, NextRanks: TRanks;
  Link: TLink;
  DanglingRank, Change: Double;
  V: Integer;
begin
  SetLength(OutDegrees, N);
  for Link in Links do
    Inc(OutDegrees[Link.Source]);
  SetLength(Ranks, N);
  SetLength(NextRanks, N);
  for V := 0 to N - 1 do
    Ranks[V] := 1 / N;
  // Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
  repeat
    // Strony bez linków dzielą swoją rangę między wszystkie strony.
    DanglingRank := 0;
    for V := 0 to N - 1 do
      if OutDegrees[V] = 0 then
        DanglingRank := DanglingRank + Ranks[V];
    for V := 0 to N - 1 do
      NextRanks[V] := (1 - Damping + Damping * DanglingRank) / N;
    for Link in Links do
      NextRanks[Link.Target] := NextRanks[Link.Target] +
        Damping * Ranks[Link.Source] / OutDegrees[Link.Source];
    Change := 0;
    for V := 0 to N - 1 do
      Change := Change + Abs(NextRanks[V] - Ranks[V]);
    Ranks := Copy(NextRanks);
  until Change < Tolerance;
  Result := Ranks;
end;

var
  Links: array of TLink;
  Ranks: TRanks;
  Damping: Double;
  N, M, I: Integer;
begin
  Read(N, M, Damping);
  SetLength(Links, M);
  for I := 0 to M - 1 do
    Read(Links[I].Source, Links[I].Target);

  Ranks := PageRank(N, Links, Damping);

  for I := 0 to N - 2 do
    Write(Ranks[I]:0:6, ' ');
  WriteLn(Ranks[N - 1]:0:6);
end.
