' Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
' Wejście: liczba n od 0 do 92.
' Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
Option Strict On

Imports System

Module Program
    Function Fibonacci(n As Integer) As Long
        If n = 0 Then
            Return 0
        End If
        Dim previous As Long = 0
        Dim current As Long = 1
        ' Po każdym obrocie zmienne przechowują F(i - 1) oraz F(i).
        For i As Integer = 2 To n
            Dim sum As Long = previous + current
            previous = current
            current = sum
        Next
        Return current
    End Function

    ' Tablica memo ma co najmniej n + 1 pól. Zero oznacza brak wyniku.
    Function FibonacciMemoized(n As Integer, memo As Long()) As Long
        If n < 2 Then
            Return n
        End If
        If memo(n) = 0 Then
            memo(n) = FibonacciMemoized(n - 1, memo) +
                FibonacciMemoized(n - 2, memo)
        End If
        Return memo(n)
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Dim memo(n) As Long
        Console.WriteLine(Fibonacci(n))
        Console.WriteLine(FibonacciMemoized(n, memo))
    End Sub
End Module
