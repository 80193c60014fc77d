' Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
' Wejście: nieujemna liczba całkowita n.
' Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Function SieveOfEratosthenes(n As Integer) As List(Of Integer)
        Dim isPrime(n) As Boolean
        For i As Integer = 2 To n
            isPrime(i) = True
        Next
        Dim p As Integer = 2
        While p * p <= n
            If isPrime(p) Then
                ' Wielokrotności poniżej p * p są już wykreślone.
                For multiple As Integer = p * p To n Step p
                    isPrime(multiple) = False
                Next
            End If
            p += 1
        End While

        Dim primes As New List(Of Integer)
        For i As Integer = 2 To n
            If isPrime(i) Then
                primes.Add(i)
            End If
        Next
        Return primes
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Dim primes As List(Of Integer) = SieveOfEratosthenes(n)
        Console.WriteLine(primes.Count)
        Console.WriteLine(String.Join(" ", primes))
    End Sub
End Module
