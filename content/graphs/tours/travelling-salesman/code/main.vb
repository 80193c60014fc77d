' Problem komiwojażera: dokładny algorytm Helda-Karpa.
' Wejście: n, a potem macierz odległości n na n.
' Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Structure Tour
    Public Cost As Long
    Public Cities As Integer()
End Structure

Module Program
    Function HeldKarp(weights As Integer(,)) As Tour
        Dim n = weights.GetLength(0)
        Dim fullMask = (1 << (n - 1)) - 1
        ' costs(u, mask): najkrótszy przejazd z u przez miasta z maski do 0.
        Dim costs(n - 1, fullMask) As Long
        Dim successors(n - 1, fullMask) As Integer
        For u = 0 To n - 1
            costs(u, 0) = weights(u, 0)
        Next
        ' Maska bez jednego miasta jest mniejsza, a więc już policzona.
        For mask = 1 To fullMask
            For u = 0 To n - 1
                If (mask And GetCityBit(u)) <> 0 Then Continue For
                costs(u, mask) = Long.MaxValue
                For v = 1 To n - 1
                    Dim bit = GetCityBit(v)
                    If (mask And bit) = 0 Then Continue For
                    Dim cost = weights(u, v) + costs(v, mask Xor bit)
                    If cost < costs(u, mask) Then
                        costs(u, mask) = cost
                        successors(u, mask) = v
                    End If
                Next
            Next
        Next

        ' Pierwszy i ostatni element trasy pozostają zerami.
        Dim cities(n) As Integer
        Dim remaining = fullMask
        For i = 1 To n - 1
            cities(i) = successors(cities(i - 1), remaining)
            remaining = remaining Xor GetCityBit(cities(i))
        Next
        Return New Tour With {.Cost = costs(0, fullMask), .Cities = cities}
    End Function

    ' Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
    Private Function GetCityBit(city As Integer) As Integer
        Return If(city = 0, 0, 1 << (city - 1))
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim weights(n - 1, n - 1) As Integer
        For u = 0 To n - 1
            For v = 0 To n - 1
                weights(u, v) = Integer.Parse(tokens.Dequeue())
            Next
        Next

        Dim tour = HeldKarp(weights)

        Console.WriteLine(tour.Cost)
        Console.WriteLine(String.Join(" ", tour.Cities))
    End Sub
End Module
