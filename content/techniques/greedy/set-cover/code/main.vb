' Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
' Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
' Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function GreedySetCover(n As Integer, sets As Integer()()) As Integer()
        Dim uncovered As New HashSet(Of Integer)(Enumerable.Range(0, n))
        Dim chosen As New List(Of Integer)
        While uncovered.Count > 0
            Dim bestIndex = -1
            Dim bestGain = 0
            ' Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
            For i = 0 To sets.Length - 1
                Dim gain = Aggregate element In sets(i)
                           Into Count(uncovered.Contains(element))
                If gain > bestGain Then
                    bestIndex = i
                    bestGain = gain
                End If
            Next
            If bestGain = 0 Then
                ' Pozostałych elementów nie zawiera żaden zbiór.
                Return Nothing
            End If
            chosen.Add(bestIndex)
            uncovered.ExceptWith(sets(bestIndex))
        End While
        Return chosen.ToArray()
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim sets(m - 1)() As Integer
        For i = 0 To m - 1
            Dim size = Integer.Parse(tokens.Dequeue())
            ReDim sets(i)(size - 1)
            For j = 0 To size - 1
                sets(i)(j) = Integer.Parse(tokens.Dequeue())
            Next
        Next

        Dim chosen = GreedySetCover(n, sets)

        If chosen Is Nothing Then
            Console.WriteLine("BRAK")
        Else
            Console.WriteLine(chosen.Length)
            Console.WriteLine(String.Join(" ", chosen))
        End If
    End Sub
End Module
