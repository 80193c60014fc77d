' Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
' Wejście: n i pojemność W, a potem n par: waga i wartość.
' Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Structure Item
        Public Weight As Integer
        Public Value As Long
    End Structure

    Function SolveKnapsack(
        items As Item(), capacity As Integer
    ) As (Value As Long, Indexes As List(Of Integer))
        Dim best(capacity) As Long
        ' taken(i, c) mówi, czy przedmiot i poprawił wynik dla pojemności c.
        Dim taken(items.Length - 1, capacity) As Boolean
        For i As Integer = 0 To items.Length - 1
            Dim weight As Integer = items(i).Weight
            ' Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
            For c As Integer = capacity To weight Step -1
                Dim candidate As Long = best(c - weight) + items(i).Value
                If candidate > best(c) Then
                    best(c) = candidate
                    taken(i, c) = True
                End If
            Next
        Next

        Dim indexes As New List(Of Integer)
        Dim remaining As Integer = capacity
        For i As Integer = items.Length - 1 To 0 Step -1
            If taken(i, remaining) Then
                indexes.Add(i)
                remaining -= items(i).Weight
            End If
        Next
        indexes.Reverse()
        Return (best(capacity), indexes)
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim count As Integer = Integer.Parse(tokens.Dequeue())
        Dim capacity As Integer = Integer.Parse(tokens.Dequeue())
        Dim items(count - 1) As Item
        For i As Integer = 0 To count - 1
            items(i).Weight = Integer.Parse(tokens.Dequeue())
            items(i).Value = Long.Parse(tokens.Dequeue())
        Next

        Dim solution = SolveKnapsack(items, capacity)

        Console.WriteLine(solution.Value)
        Console.WriteLine(String.Join(" ", solution.Indexes))
    End Sub
End Module
