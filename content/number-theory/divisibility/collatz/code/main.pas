// Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
// Wejście: dodatnia liczba całkowita n.
// Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
program Main;

{$mode objfpc}{$H+}

type
  TTerms = array of Int64;
  TLongestSequence = record
    Start, StepCount: Integer;
  end;

// Wyrazy przekraczają 2^31 już w ciągu liczby 113383.
function ComputeNextTerm(Term: Int64): Int64;
begin
  if Odd(Term) then
    Result := 3 * Term + 1
  else
    Result := Term div 2;
end;

function CollatzSequence(Start: Int64): TTerms;
var
  Term: Int64;
begin
  Result := [Start];
  Term := Start;
  while Term <> 1 do
  begin
    Term := ComputeNextTerm(Term);
    Insert(Term, Result, Length(Result));
  end;
end;

function FindLongestSequence(N: Integer): TLongestSequence;
var
  StepCounts: array of Integer;
  Start, BestStart, StepCount: Integer;
  Term: Int64;
begin
  SetLength(StepCounts, N + 1);
  StepCounts[1] := 0;
  BestStart := 1;
  for Start := 2 to N do
  begin
    Term := Start;
    StepCount := 0;
    while Term >= Start do
    begin
      Term := ComputeNextTerm(Term);
      Inc(StepCount);
    end;
    // Wyniki liczb mniejszych od Start są już w tablicy.
    StepCounts[Start] := StepCount + StepCounts[Term];
    if StepCounts[Start] > StepCounts[BestStart] then
      BestStart := Start;
  end;
  Result.Start := BestStart;
  Result.StepCount := StepCounts[BestStart];
end;

var
  N, I: Integer;
  Terms: TTerms;
  Longest: TLongestSequence;
begin
  Read(N);
  Terms := CollatzSequence(N);
  Write(Terms[0]);
  for I := 1 to High(Terms) do
    Write(' ', Terms[I]);
  WriteLn;
  WriteLn(Length(Terms) - 1);
  Longest := FindLongestSequence(N);
  WriteLn(Longest.Start, ' ', Longest.StepCount);
end.
