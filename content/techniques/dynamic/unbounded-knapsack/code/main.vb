' Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
' Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
' Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Structure Item
        Public Weight As Integer
        Public Value As Long
    End Structure

    Function SolveUnboundedKnapsack(
        items As Item(), capacity As Integer
    ) As (Value As Long, Quantities As Integer())
        Dim best(capacity) As Long
        ' Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
        Dim lastItem(capacity) As Integer?
        For c As Integer = 1 To capacity
            For i As Integer = 0 To items.Length - 1
                If items(i).Weight > c Then
                    Continue For
                End If
                ' Mniejszy zestaw może już zawierać ten sam rodzaj.
                Dim candidate = best(c - items(i).Weight) + items(i).Value
                If candidate > best(c) Then
                    best(c) = candidate
                    lastItem(c) = i
                End If
            Next
        Next

        Dim quantities(items.Length - 1) As Integer
        Dim remaining As Integer = capacity
        While lastItem(remaining).HasValue
            Dim index As Integer = lastItem(remaining).Value
            quantities(index) += 1
            remaining -= items(index).Weight
        End While
        Return (best(capacity), quantities)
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

        Dim solution = SolveUnboundedKnapsack(items, capacity)

        Console.WriteLine(solution.Value)
        Console.WriteLine(String.Join(" ", solution.Quantities))
    End Sub
End Module
